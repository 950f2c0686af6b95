"""Function words and question words, which say nothing about a query's subject."""

from kastl.search.words import extract_words

GERMAN_STOPWORDS = """
    ab aber alle allem allen aller alles als also am an ans auch auf aus bei beim bin bis bist bitte
    da dabei dafür damit dann daran darauf darin darüber das dass davon dazu dein deine dem den
    denen denn der deren des dessen dich die dies diese diesem diesen dieser dieses dir doch dort du
    durch ein eine einem einen einer eines er es etwa etwas euch euer für gab geben gibt habe haben
    hast hat hatte hätte hatten heißen heißt hier hieß hoch ich ihm ihn ihnen ihr ihre ihrem ihren
    ihrer ihres im in ins ist ja kann kannst können konnte könnte konnten lang lange laut lautet man
    mein meine meinem meinen meiner meines mich mir mit muss müssen musste nach nenne nennt nicht
    noch nun nur ob oder oft sag sagt schon sehr sei sein seine seinem seinen seiner seines seit
    sich sie sind so soll sollen sollte sowie steht über um und uns unser unsere unserem unseren
    unserer unseres viel viele vielen vom von vor wann war waren warum was weil welche welchem
    welchen welcher welches wem wen wenn wer werde werden weshalb wessen wie wieso wieviel wieviele
    wir wird wo wodurch wofür woher wohin womit wonach woran worauf woraus worden worin worüber
    worum wovon wozu wurde würde würden wurden zeig zeige zu zum zur
"""
ENGLISH_STOPWORDS = """
    a about also am an and any are as at be been being but by can could did do does for from had has
    have he her hers him his how i if in into is it its many me much my not of often on or our ours
    please s say says shall she should so some such tell than that the their theirs them then there
    these they this those to was we were what when where which who whom whose why will with would
    you your
"""
STOPWORDS_BY_LANGUAGE = (
    frozenset(extract_words(GERMAN_STOPWORDS)),
    frozenset(extract_words(ENGLISH_STOPWORDS)),
)
STOPWORDS = frozenset[str]().union(*STOPWORDS_BY_LANGUAGE)


def remove_stopwords(words: list[str]) -> list[str]:
    """Apply only the list that removes more, because "war" and "die" are words in both languages.

    A list that consists of stopwords is returned unchanged.
    """
    candidates = (
        [word for word in words if word not in stopwords] for stopwords in STOPWORDS_BY_LANGUAGE
    )
    return min(candidates, key=len) or words
