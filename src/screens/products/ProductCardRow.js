import { CardRow } from '../../components/stock/CardList.js';
import { Trailing } from '../../components/stock/Trailing.js';
import { ProductPicture } from './ProductPicture.js';

// A product's picture and name, with the children as the figures at its right.
export const ProductCardRow = ({ product, children, ...props }) => (
  <CardRow
    title={product.name}
    left={<ProductPicture product={product} />}
    right={<Trailing>{children}</Trailing>}
    {...props}
  />
);
