import type { ContentKind } from "./contentKind";
import type { Feature } from "./context";
import { registerAccountRoutes } from "./features/accounts/routes";
import { registerAddressRoutes } from "./features/addresses/routes";
import { MESSAGE_CONTENT } from "./features/chat/content";
import { CHAT_CONTENT } from "./features/chat/pushes";
import { registerChatRoutes } from "./features/chat/routes";
import { registerChatSocket } from "./features/chat/socket";
import { registerAnnouncementRoutes } from "./features/community/announcementRoutes";
import { COMMENT_CONTENT, SELECTED_ANSWER_CONTENT } from "./features/community/commentContent";
import { registerCommentRoutes } from "./features/community/commentRoutes";
import { MEETUP_CANCELLATION_CONTENT, MEETUP_CONTENT } from "./features/community/meetupContent";
import { registerMeetupRoutes } from "./features/community/meetupRoutes";
import { POST_CONTENT } from "./features/community/postContent";
import { registerPostRoutes } from "./features/community/postRoutes";
import { schedulePostReindexing } from "./features/community/postSearch";
import { PRICE_DROP_CONTENT } from "./features/community/priceDrops";
import { registerSavedPostRoutes } from "./features/community/savedPostRoutes";
import { registerPostSharePage } from "./features/community/sharePage";
import { registerConfigRoutes } from "./features/config/routes";
import { registerDeletionRoutes } from "./features/deletion/routes";
import { registerFeedRoutes } from "./features/feeds/routes";
import { registerHealthRoutes } from "./features/health/routes";
import { KEYWORD_MATCH_CONTENT } from "./features/keywords/content";
import { scheduleKeywordReindexing } from "./features/keywords/lookupKeys";
import { registerKeywordRoutes } from "./features/keywords/routes";
import { registerMemberRoutes } from "./features/members/routes";
import { MEMBER_CONTENT } from "./features/moderation/memberContent";
import { QUEUE_CONTENT } from "./features/moderation/queueNotices";
import { registerModerationRoutes } from "./features/moderation/routes";
import { registerPageRoutes } from "./features/pages/routes";
import {
  PLACE_CONTENT,
  PLACE_CORRECTION_CONTENT,
  PLACE_EDIT_CONTENT,
} from "./features/places/content";
import { registerRecommendationRoutes } from "./features/places/recommendationRoutes";
import { registerPlaceRoutes } from "./features/places/routes";
import { schedulePlaceReindexing } from "./features/places/search";
import { registerPlaceSharePage } from "./features/places/sharePage";
import { TIP_CONTENT } from "./features/places/tipContent";
import { registerPlanRoutes } from "./features/plans/routes";
import { registerPlanShareRoutes } from "./features/planShares/routes";
import { registerPopularTermRoutes } from "./features/popularTerms/routes";
import { registerRecordRoutes } from "./features/records/routes";
import { registerRestoreRoutes } from "./features/restore/routes";
import { registerShelterRoutes } from "./features/shelters/routes";
import { registerStudyRoutes } from "./features/study/routes";
import { registerTickRoutes } from "./features/ticks/routes";
import { registerBlockRoutes } from "./services/blocks/routes";
import { NOTICE_CONTENT } from "./services/notices/content";
import { registerNoticeRoutes } from "./services/notices/routes";
import { registerPhotoRoutes } from "./services/photos/routes";
import { registerPushRoutes } from "./services/push/routes";
import { registerReportRoutes } from "./services/reports/routes";
import { registerSyncRoutes } from "./services/sync/routes";

export const CONTENT_KINDS: ContentKind[] = [
  COMMENT_CONTENT,
  SELECTED_ANSWER_CONTENT,
  POST_CONTENT,
  PRICE_DROP_CONTENT,
  MEETUP_CONTENT,
  MEETUP_CANCELLATION_CONTENT,
  PLACE_CONTENT,
  PLACE_EDIT_CONTENT,
  PLACE_CORRECTION_CONTENT,
  TIP_CONTENT,
  QUEUE_CONTENT,
  CHAT_CONTENT,
  MESSAGE_CONTENT,
  MEMBER_CONTENT,
  KEYWORD_MATCH_CONTENT,
  NOTICE_CONTENT,
];

export const FEATURES: Feature[] = [
  registerHealthRoutes,
  registerAccountRoutes,
  registerRestoreRoutes,
  registerPostRoutes,
  schedulePostReindexing,
  registerCommentRoutes,
  registerMeetupRoutes,
  registerSavedPostRoutes,
  registerAnnouncementRoutes,
  registerPostSharePage,
  registerMemberRoutes,
  registerBlockRoutes,
  registerPlaceRoutes,
  schedulePlaceReindexing,
  registerRecommendationRoutes,
  registerPlaceSharePage,
  registerPopularTermRoutes,
  registerPhotoRoutes,
  registerAddressRoutes,
  registerShelterRoutes,
  registerStudyRoutes,
  registerKeywordRoutes,
  scheduleKeywordReindexing,
  registerNoticeRoutes,
  registerPushRoutes,
  registerReportRoutes,
  registerModerationRoutes,
  registerFeedRoutes,
  registerConfigRoutes,
  registerPlanRoutes,
  registerPlanShareRoutes,
  registerTickRoutes,
  registerRecordRoutes,
  registerSyncRoutes,
  registerChatRoutes,
  registerChatSocket,
  registerDeletionRoutes,
  registerPageRoutes,
];
