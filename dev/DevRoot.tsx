import { useEffect, useState, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import { ControlPanel } from './controlPanel/ControlPanel';
import { resetDevSession, startDevSession, type DevSession } from './devSession';
import { DialogHost } from './fakes/DialogHost';
import { TypedSpeechInput } from './fakes/TypedSpeechInput';
import { parseLaunchOptions } from './launchOptions';
import type { ScenarioName } from './scenarios';
import { ServicesContext } from '../src/services/useServices';

/** The real app on fake services, with the control panel above it. */
export function DevRoot(): ReactNode {
  const [session, setSession] = useState<DevSession | null>(null);

  useEffect(() => {
    void Linking.getInitialURL().then((url) => setSession(startDevSession(parseLaunchOptions(url))));
  }, []);

  if (!session) return null;
  const restartWithScenario = (scenario: ScenarioName): void =>
    void resetDevSession({ ...session.options, scenario }).then(setSession);

  return (
    <SafeAreaProvider key={session.id} style={styles.root}>
      <App services={session.services} />
      <DialogHost dialogs={session.services.dialogs} />
      {session.options.controlPanel === 'on' ? (
        <ServicesContext value={session.services}>
          <TypedSpeechInput speech={session.services.speech} />
          <ControlPanel session={session} onSelectScenario={restartWithScenario} />
        </ServicesContext>
      ) : null}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, userSelect: 'none' } });
