export { StudyHistoryScreen as default } from "@/components/learn/StudyHistoryScreen";
