import { createLearnedWords } from '../../services/voice/learnedWords.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';

export function useLearnedWords() {
  const { list } = useService(createLearnedWords);
  return useStoreQuery({
    key: ['learnedWords'],
    watch: ['learnedWords', 'products', 'mergedRecords'],
    read: list,
  });
}
