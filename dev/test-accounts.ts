export const TEST_PASSWORD = 'station-test';

export const TEST_LOGINS = {
  free: { email: 'frei@stationsklar.test', password: TEST_PASSWORD },
  premium: { email: 'premium@stationsklar.test', password: TEST_PASSWORD },
  /** Premium, with six weeks of history. */
  history: { email: 'verlauf@stationsklar.test', password: TEST_PASSWORD },
};

export const TEST_CODES = { valid: 'KLINIK24', expired: 'VORBEI24', full: 'BELEGT24' };
