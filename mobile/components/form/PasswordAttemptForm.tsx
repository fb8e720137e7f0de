import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePasswordAttempt } from '../../hooks/usePasswordAttempt';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

const SHAKE_OFFSETS = [-10, 8, -5, 3, 0];

interface PasswordAttemptFormProps {
  submitLabel: string;
  checkPassword: (password: string) => Promise<{ status: string }>;
  /** Adds the biometrics button. Resolves to a message to show, or to nothing. */
  checkBiometrics?: () => Promise<string | void>;
}

function useShakeStyle(shakeCount: number) {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (shakeCount > 0)
      offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 60 }))));
  }, [offset, shakeCount]);
  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
}

/** Asks for an existing password: on the Lock screen, and before a sensitive action. */
export function PasswordAttemptForm({
  submitLabel,
  checkPassword,
  checkBiometrics,
}: PasswordAttemptFormProps) {
  const { t } = useTranslation();
  const attempt = usePasswordAttempt(checkPassword);
  const shakeStyle = useShakeStyle(attempt.rejectionCount);
  const [submitBiometrics] = useAsyncAction(
    async () => attempt.setErrorMessage((await checkBiometrics?.()) ?? undefined),
    () => attempt.setErrorMessage(t('biometrics.failed')),
  );

  return (
    <View style={layout.stack}>
      <Animated.View style={shakeStyle}>
        <TextField
          label={t('password.label')}
          placeholder={t('password.label')}
          variant={attempt.password ? 'secret' : 'body'}
          isLabelHidden
          isSecret
          autoFocus={!checkBiometrics}
          value={attempt.password}
          onChangeText={attempt.changePassword}
          errorMessage={attempt.errorMessage}
          returnKeyType="go"
          submitBehavior="submit"
          onSubmitEditing={() => attempt.submitPassword()}
        />
      </Animated.View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Button
            label={submitLabel}
            onPress={attempt.submitPassword}
            isLoading={attempt.isPending}
            isDisabled={attempt.isLockedOut}
          />
        </View>
        {checkBiometrics && (
          <IconButton
            icon={ScanFace}
            label={t('biometrics.use')}
            variant="outlined"
            color="primary"
            size={sizes.control}
            onPress={submitBiometrics}
          />
        )}
      </View>
    </View>
  );
}
