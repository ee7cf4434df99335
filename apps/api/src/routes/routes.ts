import type { Routes } from '../http/route.ts';
import { authRoutes } from './auth/auth.route.ts';
import { billingRoutes } from './billing/billing.route.ts';
import { meRoutes } from './me/me.route.ts';
import { serviceRoutes } from './service/service.route.ts';

export const ROUTES: Routes[] = [serviceRoutes, authRoutes, meRoutes, billingRoutes];
