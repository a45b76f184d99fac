import { Initials } from '../../components/common/Initials.js';

export function ProductPicture({ product, size = 40 }) {
  return <Initials name={product.name} size={size} />;
}
