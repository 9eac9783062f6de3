import type { Company } from '@cms/contract/info';
import type { TextInputProps } from 'react-native';

export const companyFields: ({ name: keyof Company; label: string } & TextInputProps)[] = [
  { name: 'name', label: 'Company name', autoCapitalize: 'words' },
  { name: 'address', label: 'Address', multiline: true },
  { name: 'vatNumber', label: 'VAT number', autoCapitalize: 'characters', autoCorrect: false },
  { name: 'email', label: 'E-mail', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  { name: 'phone', label: 'Phone', inputMode: 'tel' },
];
