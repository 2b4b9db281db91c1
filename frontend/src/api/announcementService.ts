import { announcementRoutes } from "@gym/contract/members/announcements";
import { defineService } from "./defineService";

const announcementService = defineService((endpoint) => ({
  announcements: endpoint.query(announcementRoutes.atGym),
}));

export const { useAnnouncementsQuery } = announcementService;
