import Ionicons from '@expo/vector-icons/Ionicons';

// The icons that Paper draws by itself, which no setting replaces. metro.config.cjs puts this component
// in the place of Material Community Icons.
const IONICON_FOR = {
  'arrow-left': 'arrow-back',
  check: 'checkmark',
  'checkbox-blank-outline': 'square-outline',
  'checkbox-marked': 'checkbox',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  magnify: 'search',
  minus: 'remove',
  'minus-box': 'remove-circle',
};

export default function PaperBuiltInIcon({ name, ...props }) {
  return <Ionicons name={IONICON_FOR[name] ?? name} {...props} />;
}
