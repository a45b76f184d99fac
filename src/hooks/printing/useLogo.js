import { useState } from 'react';
import { createLogoPicker } from '../../context/printing.js';
import { useService } from '../common/useService.js';
import { useLetterhead } from './useLetterhead.js';

export function useLogo() {
  const { logo, save, saveLogo } = useLetterhead();
  const { pickLogo } = useService(createLogoPicker);
  const [failure, setFailure] = useState(null);

  async function pick() {
    const png = await pickLogo();
    if (png) await saveLogo(png);
  }

  const reporting = (work) => () => work().then(() => setFailure(null), setFailure);
  return { logo, failure, choose: reporting(pick), remove: reporting(() => save({ logo: null })) };
}
