import { Icon, Row, Stack, Text, type IconName } from "@/components";

export const Advice = ({
  icon,
  children,
}: {
  icon: IconName;
  children: string;
}) => (
  <Row gap="md">
    <Icon name={icon} />
    <Stack grow>
      <Text>{children}</Text>
    </Stack>
  </Row>
);
