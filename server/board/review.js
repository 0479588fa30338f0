import { alertChangesAt, alertInWords } from '#rules';
import { storeAlertChange } from '../alerts/store.js';
import { eachInTurn } from '../core/turns.js';
import { noteObstacles } from '../presence/obstacles.js';
import { giveOrders, orderChangesAt } from '../presence/orders.js';
import { alertsAt, loadSites } from './sites.js';

/** After midnight, a time in an alert's sentence needs its date. */
const readsDifferently = (alert, context) => alertInWords(alert, context).message !== alert.words.message;

/** Whether the clock alone has changed what holds at a site. */
export const needsReview = (site, context) =>
  alertChangesAt(site, context).length > 0 ||
  orderChangesAt(site, context).length > 0 ||
  site.alerts.some((alert) => readsDifferently(alert, context));

/** Makes the alerts, orders and obstacles at these locations follow what holds there, and returns their sites. */
export async function reviewSites(tx, locationIds) {
  const sites = await loadSites(tx, locationIds);
  await eachInTurn(sites, async (site) => {
    const changes = alertChangesAt(site, tx);
    for (const change of changes) await storeAlertChange(tx, change);
    if (changes.length > 0) site.alerts = await alertsAt(tx, [site.id]);
  });
  await giveOrders(tx, sites);
  await noteObstacles(tx, sites);
  return sites;
}
