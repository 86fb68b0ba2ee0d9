export { SyncQueueScreen as default } from "@/components/syncQueue/SyncQueueScreen";
