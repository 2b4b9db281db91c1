import { credentialRoutes } from "@gym/contract/members/accounts/credentials";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { photoRoutes } from "@gym/contract/habits/meals/photos";
import { callRoute } from "./callRoute";
import { credentials } from "./credentials";
import { defineService } from "./defineService";
import { serverUrl } from "./httpClient";
import { memberReceived } from "./memberService";

export const {
  useSendIdentityCodeMutation,
  useChangePasswordMutation,
  useSendContactCodeMutation,
  useConfirmContactMutation,
  useDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
  useDeletionPreviewQuery,
  useDeleteAccountMutation,
} = defineService((endpoint) => ({
  sendIdentityCode: endpoint.mutation(credentialRoutes.sendIdentityCode),
  changePassword: endpoint.mutation(credentialRoutes.changePassword, {
    invalidates: ["Me", "Devices"],
  }),
  sendContactCode: endpoint.mutation(credentialRoutes.sendContactCode),
  confirmContact: endpoint.mutation(credentialRoutes.confirmContact, {
    invalidates: ["Me"],
    onSuccess: (member, dispatch) => void dispatch(memberReceived(member)),
  }),
  devices: endpoint.query(credentialRoutes.devices, { provides: ["Devices"] }),
  signOutDevice: endpoint.mutation(credentialRoutes.signOutDevice, {
    invalidates: ["Devices"],
  }),
  signOutOtherDevices: endpoint.mutation(credentialRoutes.signOutOtherDevices, {
    invalidates: ["Devices"],
  }),
  deletionPreview: endpoint.query(privacyRoutes.deletionPreview, {
    provides: ["Membership"],
    saved: false,
  }),
  deleteAccount: endpoint.mutation(privacyRoutes.deleteAccount),
}));

/** Years of records have no place in the store, so this goes straight to the caller. */
export const fetchMyData = () => callRoute(privacyRoutes.exportData, undefined);

/** What a downloader needs. Checking first also renews a token that has run out. */
export async function myPhotosRequest() {
  await callRoute(photoRoutes.checkArchive, undefined);
  return {
    url: serverUrl(photoRoutes.downloadAll.path),
    headers: { Authorization: `Bearer ${credentials.get()?.accessToken}` },
  };
}
