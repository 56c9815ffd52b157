import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPad } from '../../components/PinPad';
import { maxPinLength, minPinLength } from '../../domain/pin';
import { useRequest } from '../../hooks/useRequest';
import { savePin } from '../../store/appLock/actions';
import { useAppDispatch } from '../../store/hooks';

/** Asks for a new PIN twice, and saves it. */
export function NewPinPad({ onSaved }: { onSaved?(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const request = useRequest(async (pin: string) => {
    await dispatch(savePin(pin));
    onSaved?.();
  });

  function handleSubmit(pin: string): void {
    if (firstPin === null) {
      setFirstPin(pin);
      setHasMismatch(false);
    } else if (pin === firstPin) {
      request.run(pin);
    } else {
      setFirstPin(null);
      setHasMismatch(true);
    }
  }

  return (
    <PinPad
      title={t(firstPin === null ? 'appLock.choosePin' : 'appLock.repeatPin')}
      hint={t('appLock.pinLength', { min: minPinLength, max: maxPinLength })}
      errorText={hasMismatch ? t('appLock.pinMismatch') : request.errorText}
      isBusy={request.isPending}
      onSubmit={handleSubmit}
    />
  );
}
