import { staffSignInRoutes } from "@gym/contract/office/signIn";
import { Alert, Box, Button } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { Form, PasswordInput, TextInput, useLogin } from "react-admin";
import { useConfig } from "../api/queries";
import { resolverOf } from "../components/formValues";
import { Note, Page } from "../components/Page";
import { LanguageButton } from "../language/LanguageButton";
import { t } from "../language/text";

export function SignInPage() {
  const login = useLogin();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (values: object) => login(values),
  });
  return (
    <Box component="main" sx={{ maxWidth: 420, mx: "auto", mt: "16vh", p: 3 }}>
      <Page
        overline={useConfig()?.chainName ?? ""}
        title={t("Back office", "管理画面")}
        actions={<LanguageButton />}
      >
        <Form
          resolver={resolverOf(staffSignInRoutes.logIn.body)}
          onSubmit={(values: object) => mutate(values)}
          noValidate
          disableInvalidFormNotification
        >
          <TextInput
            source="email"
            label={t("E-mail", "メールアドレス")}
            type="email"
            autoComplete="username"
            autoFocus
          />
          <PasswordInput
            source="password"
            label={t("Password", "パスワード")}
            autoComplete="current-password"
          />
          {error && (
            <Alert severity="error" sx={{ mb: 2 }}>
              {error.message}
            </Alert>
          )}
          <Button
            type="submit"
            variant="contained"
            fullWidth
            loading={isPending}
            sx={{ minHeight: 54 }}
          >
            {t("Sign in", "ログイン")}
          </Button>
        </Form>
        <Note>
          {t(
            "Forgotten your password? An admin can set a new one on the Staff page.",
            "パスワードを忘れた場合は、管理者に「スタッフ」ページでの再設定を依頼してください。",
          )}
        </Note>
      </Page>
    </Box>
  );
}
