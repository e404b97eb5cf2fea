import { listModuleClasses, readDeclaredContract, readNativeContract } from './contracts';
import { listLocalModules } from './localModules';

describe.each(listLocalModules())('$name on $platform', ({ classNames, declarations, sources }) => {
  test('defines the classes that autolinking registers', () => {
    expect(listModuleClasses(sources)).toEqual(classNames);
  });

  test('exports the name, functions, events and props that index.ts declares', () => {
    const declaredContract = readDeclaredContract(declarations);

    expect(declaredContract.names).toHaveLength(1);
    expect(readNativeContract(sources)).toEqual(declaredContract);
  });
});
