import type { GymLocation } from "@gym/contract/gyms/location";
import { gymPhotoRoutes } from "@gym/contract/gyms/photos";
import { gymLifeRoutes as routes } from "@gym/contract/office/chain";
import { routeUrl } from "@gym/contract/platform/route";
import { Box } from "@mui/material";
import { call } from "../api/client";
import { ActionButton } from "../components/ActionButton";
import { Note, Padded, Panel, Row } from "../components/Page";
import { UploadButton } from "../components/UploadButton";
import { t } from "../language/text";
import { radius } from "../theme";

export const PhotosPanel = ({
  gym: { id, photoIds },
}: {
  gym: GymLocation;
}) => (
  <Panel
    title={t("Photos", "写真")}
    actions={
      <UploadButton
        label={t("Add a photo", "写真を追加")}
        send={(file) => call(routes.addPhoto, { params: { id }, file })}
        done={t("Photo added", "写真を追加しました")}
      />
    }
  >
    <Padded>
      {photoIds.length === 0 && (
        <Note>
          {t(
            "Start with the entrance, as seen from the street.",
            "まずは、通りから見た入口の写真を追加しましょう。",
          )}
        </Note>
      )}
      {photoIds.map((photoId, index) => (
        <Row key={photoId} sx={{ justifyContent: "space-between" }}>
          <Box
            component="img"
            src={routeUrl(gymPhotoRoutes.download, { id, photoId })}
            alt={t(`Photo ${index + 1}`, `写真${index + 1}`)}
            sx={{
              width: 120,
              height: 80,
              objectFit: "cover",
              borderRadius: radius.row,
            }}
          />
          <ActionButton
            label={t("Remove", "削除")}
            aria-label={t(
              `Remove photo ${index + 1}`,
              `写真${index + 1}を削除`,
            )}
            send={() => call(routes.removePhoto, { params: { id, photoId } })}
            done={t("Photo removed", "写真を削除しました")}
          />
        </Row>
      ))}
    </Padded>
  </Panel>
);
