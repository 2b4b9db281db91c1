import { staffSignInRoutes } from "@gym/contract/office/signIn";
import { Alert, Box, Button } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { Form, PasswordInput, TextInput, useLogin } from "react-admin";
import { resolverOf } from "../components/formValues";
import { Note, Page } from "../components/Page";

export function SignInPage() {
  const login = useLogin();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (values: object) => login(values),
  });
  return (
    <Box component="main" sx={{ maxWidth: 420, mx: "auto", mt: "16vh", p: 3 }}>
      <Page overline="Convenience Store Gym" title="Back office">
        <Form
          resolver={resolverOf(staffSignInRoutes.logIn.body)}
          onSubmit={(values: object) => mutate(values)}
          noValidate
          disableInvalidFormNotification
        >
          <TextInput
            source="email"
            label="E-mail"
            type="email"
            autoComplete="username"
            autoFocus
          />
          <PasswordInput
            source="password"
            label="Password"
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
            Sign in
          </Button>
        </Form>
        <Note>
          Forgotten your password? An admin can set a new one on the Staff page.
        </Note>
      </Page>
    </Box>
  );
}
