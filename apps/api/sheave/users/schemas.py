from sheave.schemas import ApiModel, Name


class ProfileUpdate(ApiModel):
    display_name: Name
