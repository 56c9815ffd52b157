import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { maxPinLength, minPinLength } from '../domain/pin';
import { useRequest } from '../hooks/useRequest';
import { PinPad } from './PinPad';

/** Asks for a new PIN twice, and passes it to `onSave`, whose failure it shows. */
export function NewPinPad({ onSave }: { onSave(pin: string): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const request = useRequest(onSave);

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
