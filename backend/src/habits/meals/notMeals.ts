/** What else a phone's photos show. Without these, every photo would be nearest to some dish. */
export const NOT_MEALS =
  `an empty plate, an empty bowl, an empty cup, an empty glass, an empty table, dirty dishes,
  cutlery, a kitchen, a kitchen appliance, a pot or pan, a bottle, a box, a bag, a restaurant, a shop, a menu, a receipt,
  a document, a book, a screenshot, a sign, a logo, a drawing, a plain background, a blurry dark picture, a pattern,
  a person, a face, a group of people, a baby, a hand, feet, clothes, shoes, jewellery, cosmetics, medicine, a toy,
  a dog, a cat, a bird, a live fish, a sea creature, an insect, a reptile, a wild animal, a farm animal,
  a flower, a plant, a tree, a wild fungus, a landscape, the sea, the sky, stones, a building, a street, a room, a bathroom,
  furniture, a lamp, a candle, a car, a train, a boat, a bicycle, a machine, a tool, a computer, a phone, a clock,
  a musical instrument, a gym, sports equipment, a ball, a bathroom scale, an object`.split(
    /,\s+/,
  );
