import { useEffect } from 'react';
import { createCatalogue } from '../../services/products/catalogue.js';
import { whenIdle } from '../../utils/whenIdle.js';
import { useService } from './useService.js';

// Calls each of `steps` in an idle moment of its own. Only the first goes before the catalogue has loaded.
export function useIdleSteps(steps) {
  const catalogue = useService(createCatalogue);
  useEffect(() => {
    let stopped = false;
    async function runAll() {
      for (const step of steps) {
        await whenIdle();
        if (stopped) return;
        await step();
        await catalogue.settled();
      }
    }
    // A step that fails here will fail again, in the open, when its work is really wanted.
    runAll().catch(() => {});
    return () => void (stopped = true);
  }, [steps, catalogue]);
}
