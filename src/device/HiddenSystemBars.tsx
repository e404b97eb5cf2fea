import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

export function HiddenSystemBars(): ReactNode {
  return (
    <>
      <StatusBar hidden />
      <NavigationBar hidden />
    </>
  );
}
