import type { Routes } from '../http/route.ts';
import { adminRoutes } from './admin/admin.route.ts';
import { alertRoutes } from './alerts/alerts.route.ts';
import { analysisRoutes } from './analyses/analyses.route.ts';
import { findingRoutes } from './analyses/findings.route.ts';
import { uploadRoutes } from './analyses/upload.route.ts';
import { authRoutes } from './auth/auth.route.ts';
import { billingRoutes } from './billing/billing.route.ts';
import { conversationRoutes } from './conversations/conversations.route.ts';
import { fieldRoutes } from './fields/fields.route.ts';
import { geoRoutes } from './geo/geo.route.ts';
import { historyRoutes } from './history/history.route.ts';
import { meRoutes } from './me/me.route.ts';
import { pushRoutes } from './push/push.route.ts';
import { serviceRoutes } from './service/service.route.ts';

export const ROUTES: Routes[] = [
  serviceRoutes,
  authRoutes,
  meRoutes,
  fieldRoutes,
  geoRoutes,
  alertRoutes,
  pushRoutes,
  adminRoutes,
  analysisRoutes,
  findingRoutes,
  uploadRoutes,
  conversationRoutes,
  historyRoutes,
  billingRoutes,
];
