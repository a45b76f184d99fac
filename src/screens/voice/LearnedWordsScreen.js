import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { List } from '../../components/common/List.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Loading } from '../../components/common/Loading.js';
import { useLearnedWords } from '../../hooks/voice/useLearnedWords.js';
import { useLearning } from '../../hooks/voice/useLearning.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Screen } from '../common/Screen.js';

export function LearnedWordsScreen() {
  const { t } = useTranslation();
  const query = useLearnedWords();
  const { forget } = useLearning();
  const renderWord = ({ item: { word, productId, productName } }) => (
    <ListRow
      title={word}
      subtitle={productName}
      right={
        <Button
          small
          kind="plain"
          label={t('learned.forget')}
          aria-label={t('learned.forgetWord', { word })}
          onPress={() => forget(word, productId)}
        />
      }
    />
  );
  return (
    <Screen scroll={false} width="form" title={t('learned.title')}>
      {query.data ? (
        <List
          data={query.data}
          renderItem={renderWord}
          ListEmptyComponent={<EmptyState icon="search" message={t('learned.empty')} />}
        />
      ) : (
        <Loading query={query} />
      )}
    </Screen>
  );
}
