import FormTextField from './FormTextField';

/** A field for an address or a credential, which the keyboard must not alter or fill with the user's own login. */
export default function SettingField(props) {
  return <FormTextField autoCapitalize="none" autoComplete="off" autoCorrect={false} {...props} />;
}
