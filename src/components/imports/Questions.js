import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { aboveZero, quantity, readForm } from '../../core/forms/rules.js';
import { AS_NEW, SKIP } from '../../core/imports/plan.js';
import { RENAME_UNIT } from '../../core/imports/productPlan.js';
import { balanceText } from '../../core/khata/khataText.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, size, space, tones } from '../../styles/theme.js';
import { errorText } from '../../utils/errorText.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { Button } from '../common/Button.js';
import { Column } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { Text } from '../common/Text.js';
import { TextField } from '../common/TextField.js';
import { Section } from './Section.js';
import { ShortList } from './ShortList.js';

const SIZE_RULES = { factorMilli: aboveZero(quantity()) };

const joined = (facts) => facts.filter(Boolean).join(' · ');

// Each kind of question's words, and its answers as { value, label, facts }.
const WORDING = {
  match: (t, { candidates }, { kind, factsOf }) => ({
    text: t(`imports.${kind}.which`),
    options: [
      ...candidates.map((held) => ({
        value: held.id,
        label: t('imports.ask.same', { name: held.name }),
        facts: joined(factsOf(t, held)),
      })),
      { value: AS_NEW, label: t(`imports.${kind}.asNew`) },
      { value: SKIP, label: t('imports.ask.skip') },
    ],
  }),
  unit: (t, { unit, held, mayRename }) => ({
    text: t(mayRename ? 'imports.ask.unit' : 'imports.ask.fixedUnit', {
      from: unitText(t, held.unit),
      to: unitText(t, unit),
    }),
    options: [
      { value: AS_NEW, label: t('imports.products.asNew') },
      mayRename && {
        value: RENAME_UNIT,
        label: t('imports.ask.renameUnit'),
        facts: held.tracked
          ? [held.unit, unit].map((each) => quantityText(t, held.stockMilli, each)).join(' → ')
          : null,
      },
      { value: SKIP, label: t('imports.ask.skip') },
    ].filter(Boolean),
  }),
  size: (t) => ({ options: [{ value: SKIP, label: t('imports.ask.skipFigure') }] }),
  dues: (t, { row, held: { balancePaise } }) => ({
    text: t('imports.ask.dues'),
    options: [
      {
        value: 'add',
        label: t('imports.ask.addDues'),
        facts: balanceText(t, balancePaise + row.openingBalancePaise),
      },
      { value: 'keep', label: t('imports.ask.keepDues'), facts: balanceText(t, balancePaise) },
    ],
  }),
};

function SizeField({ question: { measure, unit, answer }, onAnswer }) {
  const { t } = useTranslation();
  // While it has the focus it shows what was typed, and otherwise the answer, which "same for all" may have set.
  const [typed, setTyped] = useState(null);
  const read = (text) => readForm(SIZE_RULES, { factorMilli: text });
  const error = typed && read(typed).errors.factorMilli;

  function type(text) {
    setTyped(text);
    onAnswer(read(text).values.factorMilli ?? undefined);
  }

  return (
    <TextField
      kind="number"
      label={t('imports.ask.size', {
        measure: t(`imports.ask.measures.${measure}`, { defaultValue: unitText(t, measure) }),
      })}
      suffix={unitText(t, unit)}
      value={typed ?? SIZE_RULES.factorMilli.show(Number.isInteger(answer) ? answer : null)}
      error={error && errorText(t, error)}
      onChange={type}
      onBlur={() => error || setTyped(null)}
    />
  );
}

// The answers that the open questions like this one would take. "The same product" fits only where there is one.
function answersLike(question, questions) {
  const { kind, topic, answer, candidates } = question;
  const isCandidate = candidates?.some(({ id }) => id === answer);
  return questions
    .filter((other) => other.answer === undefined && other.kind === kind && other.topic === topic)
    .filter((other) => !isCandidate || other.candidates.length === 1)
    .map((other) => [other.id, isCandidate ? other.candidates[0].id : answer]);
}

function Question({ question, questions, parts, onAnswer }) {
  const { t } = useTranslation();
  const { id, kind, row, answer } = question;
  const { text, options } = WORDING[kind](t, question, parts);
  const give = (value) => onAnswer({ [id]: value });
  const others = answer === undefined ? [] : answersLike(question, questions);
  return (
    <Column gap="sm" role="group" aria-label={row.name} style={styles.question}>
      <Column gap="none">
        <Text variant="strong">{row.name}</Text>
        <Text variant="caption" tone="neutral">
          {joined([t('imports.rowNumber', { row: row.row }), ...parts.factsOf(t, row)])}
        </Text>
      </Column>
      {kind === 'size' ? <SizeField question={question} onAnswer={give} /> : <Text>{text}</Text>}
      <Column gap="xs" role="radiogroup" aria-label={text ?? row.name}>
        {options.map(({ value, label, facts }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === answer}
            icon={value === answer ? 'radio-button-on' : 'radio-button-off'}
            tone={value === answer ? 'primary' : undefined}
            title={label}
            subtitle={facts || null}
            onPress={() => give(value)}
            style={[styles.option, value === answer && styles.chosen]}
          />
        ))}
      </Column>
      {others.length > 0 && (
        <Button
          small
          kind="tinted"
          label={t('imports.ask.sameForAll', { count: others.length })}
          onPress={() => onAnswer(Object.fromEntries(others))}
        />
      )}
    </Column>
  );
}

export function Questions({ questions, parts, onAnswer }) {
  const { t } = useTranslation();
  if (questions.length === 0) return null;
  return (
    <Section title={t('imports.ask.count', { count: questions.length })} hint={t('imports.ask.hint')}>
      <ShortList
        rows={questions}
        renderRow={(question) => (
          <Question
            key={question.id}
            question={question}
            questions={questions}
            parts={parts}
            onAnswer={onAnswer}
          />
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  question: { padding: space.lg, borderBottomWidth: 1, borderColor: colors.hairline },
  option: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.hairline,
  },
  chosen: {
    borderColor: tones.primary.border,
    borderBottomColor: tones.primary.border,
    backgroundColor: tones.primary.tint,
  },
});
