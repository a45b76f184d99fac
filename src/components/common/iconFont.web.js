import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

const face = new FontFace('ionicons', `url("${font}")`, { display: 'block' });
document.fonts.add(face);
// Read while the database opens. If it fails, the labels still say what each control does.
face.load().catch(() => {});

// A browser draws the icons by itself once their font arrives.
export const useIconFont = () => true;
