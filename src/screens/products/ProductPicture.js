import { Image, StyleSheet } from 'react-native';
import { Initials } from '../../components/common/Initials.js';
import { useImageUri } from '../../hooks/media/useImageUri.js';
import { colors, radius } from '../../styles/theme.js';

// Above this a thumbnail would look blurred.
const THUMBNAIL_POINTS = 64;

export const Photo = ({ uri, size }) => (
  <Image aria-hidden source={{ uri }} style={[styles.photo, { width: size, height: size }]} />
);

function SavedPhoto({ product, size }) {
  const uri = useImageUri(product.imageId, { thumbnail: size <= THUMBNAIL_POINTS });
  return uri ? <Photo uri={uri} size={size} /> : <Initials name={product.name} size={size} />;
}

export const ProductPicture = ({ product, size = 40 }) =>
  product.imageId ? (
    <SavedPhoto product={product} size={size} />
  ) : (
    <Initials name={product.name} size={size} />
  );

const styles = StyleSheet.create({
  photo: { borderRadius: radius.input, backgroundColor: colors.fill },
});
