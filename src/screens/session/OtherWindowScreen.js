import { useState } from 'react';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Notice } from '../../components/sync/Notice.js';
import { useSession } from '../../hooks/session/useSession.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function OtherWindowScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const [stage, setStage] = useState('idle');

  // If the other window lets go, this screen is gone before the last line.
  async function takeOver() {
    setStage('asking');
    await session.takeOver();
    setStage('refused');
  }

  return (
    <Notice icon="browsers" title={t('session.elsewhereTitle')} message={t('session.elsewhereMessage')}>
      {stage === 'refused' && <Banner tone="danger" message={t('session.takeOverFailed')} />}
      <Button label={t('session.takeOver')} busy={stage === 'asking'} onPress={takeOver} />
    </Notice>
  );
}
