export { SyncQueue as default } from "@/components/sync-queue/sync-queue";
