import { post } from './client';

export default {
  checkIn: (attempt) => post('/checkins', attempt),
  reportAttempt: (attempt) => post('/checkin-attempts', attempt),
  checkOut: (departure) => post('/checkouts', departure),
};
