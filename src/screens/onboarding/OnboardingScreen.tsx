import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OnboardingLayout } from './OnboardingLayout';
import { PERMISSION_STEPS, PRIVACY_PROMISES, type PermissionStep } from './onboardingSteps';
import appIcon from '../../../assets/icon.png';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { PERMISSION_DESCRIPTIONS } from '../../components/permissions/permissionDescriptions';
import { useAccessStatuses, useRequestAccess } from '../../hooks/permissions/usePermissions';
import { useCompleteOnboarding } from '../../hooks/profiles/useOnboarding';
import { hasAccess } from '../../lib/permissions/access';
import { ThemeScope } from '../../theme/ThemeProvider';

const STEP_PERMISSIONS = PERMISSION_STEPS.map(({ permission }) => permission);

interface PermissionStepViewProps {
  step: PermissionStep;
  progress: string;
  onFinish: () => void;
}

function PermissionStepView({
  step: { permission, title, benefits },
  progress,
  onFinish,
}: PermissionStepViewProps): ReactNode {
  const requestAccess = useRequestAccess();
  const [isRequesting, setIsRequesting] = useState(false);
  const { label, icon, accentName } = PERMISSION_DESCRIPTIONS[permission];

  const allowAccess = async (): Promise<void> => {
    setIsRequesting(true);
    await requestAccess(permission);
    onFinish();
  };

  return (
    <ThemeScope accentName={accentName}>
      <OnboardingLayout
        label={`${label} · ${progress}`}
        title={title}
        benefits={benefits}
        renderSymbol={(size) => <IconDisc icon={icon} size={size} fill={accentName} />}
      >
        <Button
          isLarge
          label="Allow"
          variant="primary"
          isBusy={isRequesting}
          style={styles.button}
          onPress={() => void allowAccess()}
        />
        <Button isLarge label="Skip" disabled={isRequesting} style={styles.button} onPress={onFinish} />
      </OnboardingLayout>
    </ThemeScope>
  );
}

export function OnboardingScreen(): ReactNode {
  const completeOnboarding = useCompleteOnboarding();
  const statuses = useAccessStatuses(STEP_PERMISSIONS);
  // The list is fixed once the statuses are known, because allowing a permission changes its status.
  const [steps, setSteps] = useState<PermissionStep[] | null>(null);
  if (!steps && !statuses.includes(undefined)) {
    setSteps(
      PERMISSION_STEPS.filter((_, index) => statuses[index] !== 'unsupported' && !hasAccess(statuses[index])),
    );
  }
  const stepCount = steps?.length ?? 0;
  // Step number 0 is the welcome.
  const [stepNumber, setStepNumber] = useState(0);
  const step = steps?.[stepNumber - 1];

  const advanceStep = (): void =>
    stepNumber < stepCount ? setStepNumber(stepNumber + 1) : completeOnboarding();

  if (step)
    return (
      <PermissionStepView
        key={step.permission}
        step={step}
        progress={`${stepNumber} of ${stepCount}`}
        onFinish={advanceStep}
      />
    );
  return (
    <OnboardingLayout
      label="Welcome to Sconce"
      title="Your day, at a glance"
      benefits={PRIVACY_PROMISES}
      renderSymbol={(size) => (
        <Image source={appIcon} style={{ width: size, height: size, borderRadius: size * 0.23 }} />
      )}
    >
      <Button
        isLarge
        label="Get started"
        variant="primary"
        isBusy={!steps}
        style={styles.button}
        onPress={advanceStep}
      />
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
