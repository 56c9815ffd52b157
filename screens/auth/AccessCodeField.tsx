import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../components/forms/TextField';

/** For an invite code, a recovery code or a reset code. */
export function AccessCodeField(props: TextFieldProps): ReactElement {
  return <TextField kind="identifier" autoComplete="off" placeholder="XXXX-XXXX-XXXX" {...props} />;
}
