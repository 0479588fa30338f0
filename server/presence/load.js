export const checkInsQuery = (db) =>
  db('checkIns')
    .join('users', 'users.id', 'checkIns.userId')
    .join('companies', 'companies.id', 'checkIns.companyId')
    .join('users as witness', 'witness.id', 'checkIns.byId')
    .leftJoin('users as closer', 'closer.id', 'checkIns.outById')
    .select(
      'checkIns.*',
      'users.name',
      'users.phone',
      'companies.name as companyName',
      'witness.name as byName',
      'closer.name as outByName',
    )
    .orderBy(['checkIns.inAt', 'checkIns.receivedAt']);

export const openCheckInsQuery = (db) => checkInsQuery(db).whereNull('checkIns.outAt');

export const loadCheckIn = (db, id) => checkInsQuery(db).where('checkIns.id', id).first();
