"""English forms that the stemmer misses: "When did we pay?" must find "paid"."""

# Each group starts with its base form.
FORM_GROUPS = """
    arise arose arisen, become became, begin began begun, bind bound, break broke broken,
    bring brought, build built, buy bought, catch caught, child children, choose chose chosen,
    come came, deal dealt, draw drew drawn, drive drove driven, eat ate eaten, fall fell fallen,
    feel felt, fight fought, find found, flee fled, fly flew flown, forbid forbade forbidden,
    get got, give gave given, go went gone, grow grew grown, hear heard, hide hid hidden,
    hold held, keep kept, know knew known, lay laid, lead led, leave left, lend lent, lose lost,
    make made, man men, mean meant, meet met, pay paid, rise rose risen, run ran, see saw seen,
    seek sought, sell sold, send sent, show shown, sing sang sung, sink sank sunk, sit sat,
    speak spoke spoken, spend spent, stand stood, steal stole stolen, strike struck,
    take took taken, teach taught, think thought, throw threw thrown, understand understood,
    wear wore worn, win won, withdraw withdrew withdrawn, woman women, write wrote written
"""
BASE_FORMS = {
    form: forms[0] for forms in map(str.split, FORM_GROUPS.split(",")) for form in forms[1:]
}
