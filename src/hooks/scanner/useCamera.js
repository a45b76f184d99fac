import { useEffect, useState } from 'react';
import { createCamera } from '../../context/camera.js';
import { createFeedback } from '../../context/counterDevices.js';
import { createSightings } from '../../core/scanner/sightings.js';
import { barcodeKey } from '../../core/search/barcode.js';

// `status` is starting, ready, denied or failed. It needs no open shop, since Sign-in scans too.
export function useCamera({ onCode, paused }) {
  const [{ camera, feedback, sightings }] = useState(() => ({
    camera: createCamera(),
    feedback: createFeedback(),
    sightings: createSightings(),
  }));
  const [status, setStatus] = useState('starting');

  useEffect(() => {
    camera.prepare().then(
      (granted) => setStatus(granted ? 'ready' : 'denied'),
      () => setStatus('failed'),
    );
  }, [camera]);

  // Sightings go on while paused, so that a code still in view doesn't count when the pause ends.
  function onSeen({ data }) {
    if (!sightings.isNew(barcodeKey(data), performance.now()) || paused) return;
    feedback.scanned();
    onCode(data);
  }

  return { camera, status, onSeen, onFailure: () => setStatus('failed') };
}
