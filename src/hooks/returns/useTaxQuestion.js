import { useMemo } from 'react';
import { lineProblem } from '../../core/billing/cartLine.js';
import { taxRules } from '../../core/billing/counterRules.js';
import { InputError } from '../../core/InputError.js';
import { useTaxAnswers } from '../billing/useTaxAnswers.js';
import { useForm } from '../common/useForm.js';

// `onAnswer` gets the line with what its tax needed.
export function useTaxQuestion(line, onAnswer) {
  const { answersIn, saveToProduct } = useTaxAnswers(line);
  return useForm({
    rules: useMemo(() => taxRules(true, line.hsn), [line.hsn]),
    initial: line,
    async onSave(_, edited) {
      const answers = answersIn(edited);
      const answered = { ...line, ...answers };
      if (answers.mrpPaise && lineProblem(answered, true) === 'mrp') {
        throw new InputError('billing.refused.mrp', { name: line.name }, 'mrpPaise');
      }
      await saveToProduct(answers);
      onAnswer(answered);
    },
  });
}
