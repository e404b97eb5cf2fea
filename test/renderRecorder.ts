// React reports each commit to this hook, as it does to React DevTools. It must exist before React loads.
const PERFORMED_WORK_FLAG = 1;

let renderedNames = null;

function collectRenderedNames(fiber) {
  const isRendered = (fiber.flags & PERFORMED_WORK_FLAG) !== 0;
  if (isRendered && typeof fiber.type === 'function') renderedNames.push(fiber.type.name);
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) collectRenderedNames(child);
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberUnmount: () => {},
  onCommitFiberRoot: (_rendererId, root) => renderedNames && collectRenderedNames(root.current),
};

/** Returns the name of each component that rendered during `runAction`, once per render. */
export async function recordRenders(runAction) {
  const names = [];
  renderedNames = names;
  await runAction();
  renderedNames = null;
  return names;
}
