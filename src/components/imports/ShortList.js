import { useState } from 'react';
import { useTranslation } from '../../locales/useTranslation.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Layout.js';

const FIRST_ROWS = 4;
const MORE_ROWS = 100;

// The first few of up to 5,000 rows, and more on request.
export function ShortList({ rows, renderRow }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  const left = rows.length - shown;
  return (
    <Card flush>
      {rows.slice(0, shown).map(renderRow)}
      {left > 0 && (
        <Button
          small
          kind="plain"
          label={t('imports.showMore', { count: left })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Card>
  );
}
