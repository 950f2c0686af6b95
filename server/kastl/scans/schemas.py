from kastl.schemas import ApiModel


class Corner(ApiModel):
    """A position as fractions of the upright photo's width and height."""

    x: float
    y: float


class PageDetectionResponse(ApiModel):
    """`corners` run clockwise from the top left, and are null if no page was found."""

    corners: tuple[Corner, Corner, Corner, Corner] | None
