import { Icon, Row, Stack, Text, type IconName } from "@/components";

export const Advice = ({ icon, text }: { icon: IconName; text: string }) => (
  <Row gap="md">
    <Icon name={icon} />
    <Stack grow>
      <Text>{text}</Text>
    </Stack>
  </Row>
);
