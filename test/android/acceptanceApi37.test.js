import { defineAcceptanceChecks } from './support/acceptanceChecks.js';

defineAcceptanceChecks(37);
