export const appUpdate = { ready: 'ऐप का नया वर्ज़न तैयार है।', install: 'अपडेट करें' };
