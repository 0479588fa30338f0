import compress from '@fastify/compress';
import Fastify from 'fastify';
import { notFound } from './access/visibility.js';
import alertRoutes from './alerts/routes.js';
import areaRoutes from './areas/routes.js';
import authRoutes from './auth/routes.js';
import { createAuthenticator } from './auth/sessions.js';
import boardRoutes from './board/routes.js';
import companyRoutes from './companies/routes.js';
import conflictRoutes from './conflicts/routes.js';
import documentRoutes from './documents/routes.js';
import evidenceRoutes from './evidence/routes.js';
import fileRoutes from './files/routes.js';
import gasRoutes from './gas/routes.js';
import { readBodies } from './http/bodies.js';
import { answerError, validatorCompiler } from './http/errors.js';
import { describeApi } from './http/openApi.js';
import { routeTable } from './http/routeTable.js';
import webApp, { BUILT_WEB_APP } from './http/webApp.js';
import importRoutes from './imports/routes.js';
import labelRoutes from './labels/routes.js';
import locationRoutes from './locations/routes.js';
import noticeRoutes from './notices/routes.js';
import peopleRoutes from './people/routes.js';
import permitRoutes from './permits/routes.js';
import permitTypeRoutes from './permitTypes/routes.js';
import plantRoutes from './plant/routes.js';
import presenceRoutes from './presence/routes.js';
import printingRoutes from './printing/routes.js';
import registerRoutes from './register/routes.js';
import rollCallRoutes from './rollCall/routes.js';
import signatureRoutes from './signatures/routes.js';
import { addStandIn } from './standIn/routes.js';

const ROUTES = [
  plantRoutes,
  authRoutes,
  boardRoutes,
  permitRoutes,
  signatureRoutes,
  presenceRoutes,
  gasRoutes,
  alertRoutes,
  noticeRoutes,
  conflictRoutes,
  areaRoutes,
  rollCallRoutes,
  locationRoutes,
  companyRoutes,
  peopleRoutes,
  documentRoutes,
  permitTypeRoutes,
  fileRoutes,
  printingRoutes,
  evidenceRoutes,
  registerRoutes,
  importRoutes,
  labelRoutes,
];

/** The HTTP face of an open plant. Closing it closes the plant. */
export async function buildApp(core, { webDir = BUILT_WEB_APP, trustProxy } = {}) {
  const app = Fastify({ logger: { level: 'warn' }, frameworkErrors: answerError, trustProxy });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  app.decorateRequest('user', null);
  app.decorateRequest('session', null);
  app.addHook('onClose', core.close);
  readBodies(app);

  // The app tells our answers from a Wi-Fi login page by the plant's id.
  const headers = {
    'x-work-permit': core.plantId,
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });

  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await describeApi(app);
  await app.register(webApp, { prefix: '/app', webDir });
  app.get('/', (_request, reply) => reply.redirect('/app/'));

  const route = routeTable(app, core, createAuthenticator(core));
  route.get('/openapi.json', { summary: 'This description of the API', isPublic: true }, () => app.swagger());
  if (core.standIn) addStandIn(app, route, core);
  for (const addRoutes of ROUTES) addRoutes(route, core);
  return app;
}
