import { TextField } from '../../../components/TextField';

export function EmailField(fieldProps) {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
