import { useMemo } from 'react';
import { useTranslation } from '../../locales/useTranslation.js';
import { createLearnedWords } from '../../services/voice/learnedWords.js';
import { useService } from '../common/useService.js';
import { useToast } from '../common/useToast.js';

/** `learn([{ text, product }])` and `forget(text, productId)`. Each says what it did, and offers Undo. */
export function useLearning() {
  const { t } = useTranslation();
  const toast = useToast();
  const learned = useService(createLearnedWords);

  return useMemo(() => {
    const announce = (message, undo) =>
      toast.show(message, { action: { label: t('common.undo'), onPress: () => undo().catch(toast.fail) } });

    async function learn(lessons) {
      if (lessons.length === 0) return;
      const { words, undo } = await learned.learn(
        lessons.map(({ text, product }) => ({ text, productId: product.id })),
      );
      if (words.length === 0) return;
      const key = lessons.length === 1 ? 'learned.nowMeans' : 'learned.several';
      announce(t(key, { word: words.join(', '), name: lessons[0].product.name }), undo);
    }

    async function forget(text, productId) {
      await learned.forget(text);
      announce(t('learned.forgotten', { word: text }), () => learned.learn([{ text, productId }]));
    }

    return {
      learn: (lessons) => learn(lessons).catch(toast.fail),
      forget: (text, productId) => forget(text, productId).catch(toast.fail),
    };
  }, [t, toast, learned]);
}
