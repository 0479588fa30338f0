export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How long before a qualification or a paper runs out it is listed for renewal. */
export const EXPIRY_NOTICE_DAYS = 30;

export const LIMITS = {
  bodyBytes: 1024 * 1024,
  fileBytes: 10 * 1024 * 1024,
  importRows: 20_000,
  importColumns: 500,
  name: 200,
  note: 2000,
  description: 5000,
  listItems: 100,
  performers: 200,
  attachments: 10,
  strokePoints: 10_000,
  page: 200,
  treeDepth: 8,
  passwordMin: 10,
  passwordMax: 200,
};

/** What a plant may set for itself, and what holds until it does. */
export const DEFAULT_SETTINGS = {
  browserSigning: true,
  maxAccuracyM: 100,
  minOxygen: 19.5,
  maxOxygen: 23.5,
  lelBelow: 10,
  maxH2s: 5,
  maxCo: 20,
  gasTestMinutes: 120,
  conflictDistanceM: 25,
  requiredPaperKinds: ['liability insurance'],
  externalQualificationKinds: ['site induction'],
  emergencyInstructions:
    'When the alarm sounds, stop work, make your tools safe and walk to the muster point. Wait there to be counted.',
};
