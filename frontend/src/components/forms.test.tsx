import { calendarDate, text } from "@gym/contract/platform/fields";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { z } from "zod";
import { press } from "@test/controls";
import { Button, FormDateField, FormTextField } from ".";
import { renderScreen } from "@test/render";
import { useSchemaForm } from "@/hooks/useSchemaForm";

const schema = z.object({ name: text(80), birthDate: calendarDate });

function Form({ save }) {
  const form = useSchemaForm(schema, { name: "", birthDate: "" });
  return (
    <>
      <FormTextField control={form.control} name="name" label="Name" />
      <FormDateField
        control={form.control}
        name="birthDate"
        label="Birth date"
      />
      <Button
        label="Save"
        onPress={form.handleSubmit((values) =>
          form.showFieldErrors(save(values)),
        )}
      />
    </>
  );
}

async function pickBirthDate(date) {
  await press("Birth date");
  if (Platform.OS === "android") {
    return act(async () =>
      DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
    );
  }
  await act(async () =>
    screen.UNSAFE_getByType("Wheels").props.onValueChange({}, date),
  );
  await press("Done");
}

test.each([0, 23])(
  "a date picked at hour %i is sent as that day, and both sides' errors show",
  async (hour) => {
    const save = jest.fn(() => ({
      kind: "refused",
      code: "under_age",
      fields: { birthDate: "Too young." },
    }));
    renderScreen(<Form save={save} />);
    await press("Save");
    expect(screen.getAllByText("This is required.")[0]).toBeOnTheScreen();
    expect(save).not.toHaveBeenCalled();

    await act(async () =>
      fireEvent.changeText(screen.getByLabelText("Name"), " Member A "),
    );
    await pickBirthDate(new Date(2009, 1, 11, hour, 30));
    await press("Save");
    expect(save).toHaveBeenCalledWith({
      name: "Member A",
      birthDate: "2009-02-11",
    });
    expect(screen.getByText("Too young.")).toBeOnTheScreen();
  },
);
