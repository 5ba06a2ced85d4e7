import { registerAccountRoutes } from "./accounts/routes";
import { registerAddressRoutes } from "./addresses/routes";
import { registerBlockRoutes } from "./blocks/routes";
import { registerCommentRoutes } from "./comments/routes";
import { registerConfigRoutes } from "./config/routes";
import type { Feature } from "./context";
import { registerDeletionRoutes } from "./deletion/routes";
import { registerFeedRoutes } from "./feeds/routes";
import { registerHealthRoutes } from "./health/routes";
import { registerKeywordRoutes } from "./keywords/routes";
import { registerModerationRoutes } from "./moderation/routes";
import { registerNoticeRoutes } from "./notices/routes";
import { registerPageRoutes } from "./pages/routes";
import { registerPhotoRoutes } from "./photos/routes";
import { registerPlaceRoutes } from "./places/routes";
import { registerPlanRoutes } from "./plans/routes";
import { registerPopularTermRoutes } from "./popularTerms/routes";
import { registerPostRoutes } from "./posts/routes";
import { registerPushRoutes } from "./push/routes";
import { registerReportRoutes } from "./reports/routes";
import { registerStudyRoutes } from "./study/routes";
import { scheduleReceiptCleanup } from "./sync/receipts";
import { registerTickRoutes } from "./ticks/routes";

export const FEATURES: Feature[] = [
  registerHealthRoutes,
  registerAccountRoutes,
  registerPostRoutes,
  registerCommentRoutes,
  registerBlockRoutes,
  registerPlaceRoutes,
  registerPopularTermRoutes,
  registerPhotoRoutes,
  registerAddressRoutes,
  registerStudyRoutes,
  registerKeywordRoutes,
  registerNoticeRoutes,
  registerPushRoutes,
  registerReportRoutes,
  registerModerationRoutes,
  registerFeedRoutes,
  registerConfigRoutes,
  registerPlanRoutes,
  registerTickRoutes,
  scheduleReceiptCleanup,
  registerDeletionRoutes,
  registerPageRoutes,
];
