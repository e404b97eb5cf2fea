import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../../components/Button';
import { useTalk } from '../../../hooks/home/useCameraMedia';
import { useAccessStatus, useResolveAccess } from '../../../hooks/permissions/usePermissions';
import { hasAccess } from '../../../lib/permissions/access';

const TALK_LABELS = { idle: 'Hold to talk', talking: 'Talking…', failed: 'Talk failed. Hold to retry' };

export function TalkButton({
  accessoryId,
  disabled,
  style,
}: Pick<ButtonProps, 'disabled' | 'style'> & { accessoryId: string }): ReactNode {
  const microphoneStatus = useAccessStatus('microphone');
  const resolveAccess = useResolveAccess('microphone');
  const [talkState, setTalkState] = useTalk(accessoryId);
  const isTalking = talkState === 'talking';

  if (!hasAccess(microphoneStatus))
    return (
      <Button
        isLarge
        label="Allow microphone"
        icon="microphone-off"
        variant="selected"
        style={style}
        onPress={resolveAccess}
      />
    );
  return (
    <Button
      isLarge
      label={TALK_LABELS[talkState]}
      icon="microphone"
      variant={isTalking ? 'primary' : 'selected'}
      disabled={disabled}
      pressRetentionOffset={120}
      accessibilityActions={[{ name: 'toggleTalk', label: isTalking ? 'Stop talking' : 'Start talking' }]}
      style={style}
      onAccessibilityAction={() => setTalkState(isTalking ? 'idle' : 'talking')}
      onPressIn={() => setTalkState('talking')}
      onPressOut={() => setTalkState(talkState === 'failed' ? 'failed' : 'idle')}
    />
  );
}
