export {
  TabStack as default,
  TAB_STACK_SETTINGS as unstable_settings,
} from "@/components/navigation/TabStack";
