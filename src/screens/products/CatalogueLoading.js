import { Loading } from '../../components/common/Loading.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';

export function CatalogueLoading() {
  const { catalogue, state } = useCatalogue();
  // A second failure shows in the state too.
  const refetch = () => catalogue.settled().catch(() => {});
  return <Loading query={{ error: state.error, refetch }} />;
}
