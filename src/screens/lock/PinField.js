import { FormField } from '../../components/common/FormField.js';

// As a one-time code, so that a browser doesn't fill it in for whoever sits there next.
export const PinField = (props) => (
  <FormField
    secureTextEntry
    selectTextOnFocus
    inputMode="numeric"
    autoComplete="one-time-code"
    importantForAutofill="no"
    {...props}
  />
);
