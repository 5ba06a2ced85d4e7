import type { Feature } from "./context";
import { registerAccountRoutes } from "./features/accounts/routes";
import { registerAddressRoutes } from "./features/addresses/routes";
import { registerCommentRoutes } from "./features/community/commentRoutes";
import { registerPostRoutes } from "./features/community/postRoutes";
import { registerConfigRoutes } from "./features/config/routes";
import { registerDeletionRoutes } from "./features/deletion/routes";
import { registerFeedRoutes } from "./features/feeds/routes";
import { registerHealthRoutes } from "./features/health/routes";
import { registerKeywordRoutes } from "./features/keywords/routes";
import { registerModerationRoutes } from "./features/moderation/routes";
import { registerPageRoutes } from "./features/pages/routes";
import { registerPlaceRoutes } from "./features/places/routes";
import { registerPlanRoutes } from "./features/plans/routes";
import { registerPopularTermRoutes } from "./features/popularTerms/routes";
import { registerStudyRoutes } from "./features/study/routes";
import { registerTickRoutes } from "./features/ticks/routes";
import { registerBlockRoutes } from "./services/blocks/routes";
import { registerNoticeRoutes } from "./services/notices/routes";
import { registerPhotoRoutes } from "./services/photos/routes";
import { registerPushRoutes } from "./services/push/routes";
import { registerReportRoutes } from "./services/reports/routes";
import { scheduleReceiptCleanup } from "./services/sync/receipts";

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
